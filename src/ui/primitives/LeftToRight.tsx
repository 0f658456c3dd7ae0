import { View, type ViewProps } from 'react-native';

import { ThemeProvider } from '../theme/theme';

/** A view that is not mirrored in right-to-left languages: a board, digits, moves or a time axis. */
export function LeftToRight({ style, ...props }: ViewProps) {
  return (
    <ThemeProvider direction="ltr">
      <View style={[{ direction: 'ltr' }, style]} {...props} />
    </ThemeProvider>
  );
}
