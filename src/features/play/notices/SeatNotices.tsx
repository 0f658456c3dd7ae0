import { StyleSheet, View } from 'react-native';

import type { Box } from '../../../faces/shared/layout/box';
import { isolateText } from '../../../i18n/bidi';
import { AppText } from '../../../ui/primitives/AppText';
import { Icon } from '../../../ui/primitives/Icon';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { TouchTarget } from '../../../ui/touch/TouchTarget';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getBoxStyle, type PlayLayout, SEATS } from '../layout/playLayout';
import type { PlayNotice } from './usePlayNotices';

const TONE_COLORS = {
  action: { foreground: 'onPositive', background: 'positive' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const;

function NoticePill({ notice, isPressed }: { notice: PlayNotice; isPressed: boolean }) {
  const { colors, direction } = useTheme();
  const { foreground, background } = TONE_COLORS[notice.tone];
  // The pill has a fixed box, like the rest of the clock, so large text shrinks to fit it.
  const textProps = { color: foreground, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.1 };
  return (
    <View
      style={[styles.pill, { backgroundColor: colors[background] }, isPressed && styles.pressed]}
    >
      <Icon icon={notice.icon} size={18} color={foreground} />
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          numberOfLines={notice.detail === undefined ? 2 : 1}
          style={styles.label}
          {...textProps}
        >
          {isolateText(notice.label, direction)}
        </AppText>
        {notice.detail !== undefined && (
          <AppText variant="axis" numberOfLines={1} {...textProps}>
            {isolateText(notice.detail, direction)}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface SeatNoticesProps {
  layout: PlayLayout;
  notices: readonly PlayNotice[];
  pressedBox: Box | null;
}

/** Shows each notice to both players. Screen readers get only the near copy. */
export function SeatNotices({ layout, notices, pressedBox }: SeatNoticesProps) {
  useAnnouncement(notices.at(-1)?.label);
  return SEATS.flatMap((seat) =>
    notices.map((notice, index) => {
      const { noticeBoxes, isRotated } = layout.seats[seat];
      const box = noticeBoxes[index];
      const key = `${seat}-${notice.tone}`;
      const viewProps = {
        'aria-hidden': seat === 'far',
        style: [styles.cell, box && getBoxStyle(box, isRotated ? 180 : 0)],
        children: <NoticePill notice={notice} isPressed={box === pressedBox} />,
      };
      return notice.onActivate ? (
        <TouchTarget
          key={key}
          label={notice.label}
          accessibilityHint={notice.detail}
          onActivate={notice.onActivate}
          {...viewProps}
        />
      ) : (
        <View key={key} accessible role="alert" aria-label={notice.label} {...viewProps} />
      );
    }),
  );
}

const styles = StyleSheet.create({
  // A notice can unmount under a finger, and an unmounted touch target reports no further events.
  cell: { paddingTop: SPACING.sm, pointerEvents: 'box-none' },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
  pressed: { opacity: 0.65 },
  texts: { flexShrink: 1 },
  label: { lineHeight: 16 },
});
