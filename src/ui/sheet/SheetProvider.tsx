import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';

import { layout } from '../layout';
import { useTheme } from '../theme/ThemeProvider';
import { GuardedSheet } from './GuardedSheet';

/**
 * Shows a bottom sheet. Resolves once the sheet has left the screen, to the value that its content
 * passed to `closeSheet`, or to undefined when the user dismissed it.
 */
type OpenSheet = <Result>(
  renderContent: (closeSheet: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface Sheet {
  id: number;
  content: ReactNode;
  settleResult: () => void;
}

const OpenSheetContext = createContext<OpenSheet | null>(null);

let lastSheetId = 0;

interface SheetProviderProps {
  /** A change, as when a link or notification opens another screen, removes the sheet. */
  routeKey: string;
  children: ReactNode;
}

/**
 * Sheets are views above the navigator and not native modals, because iOS refuses to present a
 * picker or the share sheet while a modal is being dismissed.
 */
export function SheetProvider({ routeKey, children }: SheetProviderProps) {
  const { motionDurationMs } = useTheme();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [closingId, setClosingId] = useState<number | null>(null);
  const isClosing = sheet?.id === closingId;
  const resolveLatestRef = useRef<((result: undefined) => void) | null>(null);

  const openSheet = useCallback<OpenSheet>(
    <Result,>(renderContent: (closeSheet: (result?: Result) => void) => ReactNode) =>
      new Promise<Result | undefined>((resolve) => {
        const id = ++lastSheetId;
        let sheetResult: Result | undefined;
        const content = renderContent((result) => {
          sheetResult = result;
          setClosingId(id);
        });
        Keyboard.dismiss();
        // A sheet that is replaced before its first render has no effect to settle it.
        resolveLatestRef.current?.(undefined);
        resolveLatestRef.current = resolve;
        setSheet({ id, content, settleResult: () => resolve(sheetResult) });
      }),
    [],
  );

  useEffect(() => sheet?.settleResult, [sheet]);
  useEffect(() => () => setSheet(null), [routeKey]);
  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    const timer = setTimeout(() => setSheet(null), motionDurationMs);
    return () => clearTimeout(timer);
  }, [isClosing, motionDurationMs]);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={sheet !== null} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {sheet && (
        <GuardedSheet key={sheet.id} isClosing={isClosing} onClose={() => setClosingId(sheet.id)}>
          {sheet.content}
        </GuardedSheet>
      )}
    </OpenSheetContext>
  );
}

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetProvider');
  return openSheet;
}
