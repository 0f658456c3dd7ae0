import { type AccessibilityActionEvent, View, type ViewProps } from 'react-native';

const DEFAULT_ACTIONS = [{ name: 'activate' }];

interface TouchTargetProps extends ViewProps {
  label: string;
  onActivate: () => void;
  /** Listed in the screen reader's actions menu. */
  secondaryAction?: { label: string; onActivate: () => void };
}

/** Exposes an area of a `TouchSurface` to screen readers. It handles no touches itself. */
export function TouchTarget({ label, onActivate, secondaryAction, ...props }: TouchTargetProps) {
  function performAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'activate') {
      onActivate();
    } else {
      secondaryAction?.onActivate();
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={
        secondaryAction
          ? [...DEFAULT_ACTIONS, { name: 'secondary', label: secondaryAction.label }]
          : DEFAULT_ACTIONS
      }
      onAccessibilityAction={performAction}
      // VoiceOver reports a double tap here instead of as the `activate` action.
      onAccessibilityTap={() => onActivate()}
      {...props}
    />
  );
}
