import { AppState } from 'react-native';

const listeners = new Set<(state) => void>();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function changeAppState(...states) {
  for (const state of states) {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  }
}
