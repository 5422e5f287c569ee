import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildArchive,
  buyProduct,
  createRule,
  stageDirectory,
  stageFiles,
  startBuild,
} from '../support/scenarios';
import { launchPhone, renderApp, setWindowSize } from '../support/screens/renderApp';

const ROUTES = [
  '/',
  '/recents',
  '/rules',
  '/settings',
  '/analyzer',
  '/create',
  '/paywall',
  '/presets',
  '/shortcuts',
  '/progress/{jobId}',
  '/preview/{archiveId}',
  '/results/{archiveId}',
  '/warnings/{archiveId}',
  '/metadata/{archiveId}',
  '/rule/{ruleId}',
];

async function openRoute(route) {
  const device = await launchPhone();
  await buyProduct(device, 'unlimited_weekly');
  await stageDirectory(device, 'Docs', { 'a.txt': 'same', 'Nested/b.txt': 'same', '.hidden': '' });
  const ruleId = await createRule(device, { includedExtensions: ['txt'] });
  await device.services.ruleService.createShortcut({ label: 'Texts', ruleId });
  const archiveId = (await buildArchive(device)).id;
  device.pauseCompression();
  const ids = { ruleId, archiveId, jobId: await startBuild(device) };
  await renderApp(
    device,
    route.replace(/\{(\w+)\}/, (_token, name) => ids[name]),
  );
}

/** Returns the props of every pressable view, whether or not it declares a role. */
function listControlProps() {
  const controls = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onClick,
  );
  if (controls.length === 0) throw new Error('Expected at least one pressable view, found none');
  return controls.map(({ props }) => ({
    role: props.role,
    label: props.accessibilityLabel,
    ...StyleSheet.flatten(props.style),
  }));
}

describe.each(ROUTES)('%s', (route) => {
  beforeEach(() => openRoute(route));

  it('gives every control a role and a label', () => {
    expect(listControlProps().filter(({ role, label }) => !role || !label)).toEqual([]);
  });

  it('gives every control a 44 pt target', () => {
    expect(
      listControlProps().filter(({ minWidth, minHeight }) => !(minWidth >= 44 && minHeight >= 44)),
    ).toEqual([]);
  });
});

describe('safe areas', () => {
  function setInsets() {
    const insets = { top: 59, right: 7, bottom: 34, left: 5 };
    fireEvent(screen.root, 'insetsChange', {
      nativeEvent: { insets, frame: { x: 0, y: 0, width: 390, height: 844 } },
    });
  }

  it('keeps a stacked screen clear of all four edges', async () => {
    await openRoute('/create');

    setInsets();

    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingTop: 59,
      paddingRight: 7,
      paddingBottom: 34,
      paddingLeft: 5,
    });
  });

  it('keeps the tab bar clear of the home indicator', async () => {
    await openRoute('/');

    setInsets();

    expect(screen.getByTestId('bottom-bar')).toHaveStyle({ paddingBottom: 34 });
  });
});

it('wraps the compression levels into two rows at 200% font scale', async () => {
  setWindowSize({ width: 390, height: 844, fontScale: 2 });

  await openRoute('/create');

  expect(screen.getByRole('radio', { name: 'Normal' })).toHaveStyle({ flexBasis: '50%' });
});

it('makes a row with a long file name one stop for a screen reader', async () => {
  const device = await launchPhone();
  await stageFiles(device, { 'A report with a long name.txt': 'text' });

  await renderApp(device);

  const row = screen.getByLabelText(/TXT document/);
  expect(row.findAll(({ type, props }) => type === 'View' && props.accessible)).toHaveLength(1);
});
