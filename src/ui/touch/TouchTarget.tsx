import { View, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface TouchTargetProps extends ViewProps {
  label: string;
  onActivate: () => void;
}

/** Exposes an area of a `TouchSurface` to screen readers. It handles no touches itself. */
export function TouchTarget({ label, onActivate, ...props }: TouchTargetProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate()}
      // VoiceOver reports a double tap here instead of as the `activate` action.
      onAccessibilityTap={() => onActivate()}
      {...props}
    />
  );
}
