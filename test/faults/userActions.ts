import { readFileSync } from 'node:fs';

import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterMoves } from '../boardInteractions';
import { buildPgnRounds } from '../builders/buildPgn';
import { FOOLS_MATE } from '../clock/gameActions';
import type { Control } from '../listControls';
import { getTouchPoint, tapPoint } from '../touchInteractions';
import {
  type Action,
  type ActionGroup,
  hasControl,
  type ScreenState,
  type Session,
} from './session';

/** The ledger reads English labels, and Replace removes finished games on purpose. */
const EXCLUDED_LABELS = ['Language', 'Replace'];
const NAVIGATION_PATTERN = /^(Back|Close|Dismiss|Discard|Diary|Insights|Settings)$/;
const SUBSCREEN_PATTERN = /^(Backup|Import .*|Clock face|Time budgets|About|Replay)$/;
const GAME_PROGRESS_PATTERN = /^(Play|Open clock|Resume game|.* wins|Resignation|Rematch)$/;
const CLOCK_PATTERN = /'s clock$/;
const SQUARE_PATTERN = /^[a-h][1-8](,|$)/;

const TYPED_TEXTS = ['', '0', '7', '45', '٣', '-1', 'Ana', ' ben ', `</b>'%_"`, 'ø'.repeat(60)];
const PICKED_FILE_TEXTS = {
  'Import a backup': readFileSync('test/fixtures/backup-version-1.json', 'utf8'),
  'Choose a PGN file': buildPgnRounds(3),
};

function filterByName(actions: readonly Action[], pattern: RegExp): Action[] {
  return actions.filter(({ name }) => pattern.test(name));
}

function createTap({ element, label }: Control): Action {
  return { name: label, perform: () => tapPoint(getTouchPoint(element)) };
}

function listPlayActions(state: ScreenState): ActionGroup[] {
  const taps = state.controls.map(createTap);
  const buttonTaps = taps.filter(
    ({ name }) => !CLOCK_PATTERN.test(name) && !SQUARE_PATTERN.test(name),
  );
  const legalTargets = state.controls.filter(
    ({ element }) => element.props['aria-valuetext'] === 'Legal move',
  );
  const isBoardReady = hasControl(state, 'Start') && hasControl(state, 'f2, White pawn');
  const checkmate = { name: "Fool's mate", perform: () => enterMoves(FOOLS_MATE) };
  return [
    { weight: 8, actions: filterByName(taps, CLOCK_PATTERN) },
    { weight: 4, actions: buttonTaps },
    { weight: 2, actions: filterByName(taps, /^End game$/) },
    { weight: 12, actions: filterByName(taps, /^Resume$/) },
    { weight: 6, actions: filterByName(taps, /, \w+ (pawn|knight)$/) },
    { weight: 40, actions: legalTargets.map(createTap) },
    { weight: 1, actions: isBoardReady ? [checkmate] : [] },
  ];
}

function operateControl({ app, random }: Session, { element, role, label }: Control) {
  if (role === 'textbox') {
    const text = random.pickItem(TYPED_TEXTS).slice(0, element.props.maxLength);
    return fireEvent.changeText(element, text);
  }
  if (element.props.onClick === undefined) {
    const actionName = random.pickItem(element.props.accessibilityActions).name;
    return act(async () => element.props.onAccessibilityAction({ nativeEvent: { actionName } }));
  }
  if (label in PICKED_FILE_TEXTS) {
    app.services.files.setNextPickedFile('picked-file', PICKED_FILE_TEXTS[label]);
  }
  return fireEvent.press(element);
}

function listScreenActions(session: Session, { pathname, controls }: ScreenState): ActionGroup[] {
  const actions = controls
    .filter(({ label, isDisabled }) => !isDisabled && !EXCLUDED_LABELS.includes(label))
    .map((control) => ({ name: control.label, perform: () => operateControl(session, control) }));
  const usedNames = session.steps
    .filter((step) => step.pathname === pathname)
    .map((step) => step.actionName);
  return [
    { weight: 10, actions },
    { weight: 6, actions: actions.filter(({ name }) => !usedNames.includes(name)) },
    { weight: 4, actions: filterByName(actions, SUBSCREEN_PATTERN) },
    { weight: 3, actions: filterByName(actions, NAVIGATION_PATTERN) },
    {
      weight: pathname === '/play' ? 20 : 3,
      actions: filterByName(actions, GAME_PROGRESS_PATTERN),
    },
  ];
}

/** Lists what the user can do in `state`. The weights favor finishing games and unused controls. */
export function listUserActions(session: Session, state: ScreenState): ActionGroup[] {
  const isSheetOpen = hasControl(state, 'Dismiss');
  const backGesture = { name: 'back gesture', perform: () => act(async () => router.back()) };
  return [
    ...(state.pathname === '/play' && !isSheetOpen
      ? listPlayActions(state)
      : listScreenActions(session, state)),
    { weight: 1, actions: !isSheetOpen && router.canGoBack() ? [backGesture] : [] },
  ];
}
