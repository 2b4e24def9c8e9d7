import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { TONE_COLORS, WHITE, type Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { GAP, MAX_CONTENT_WIDTH, RADIUS } from '@/constants/layout';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle',
  warning: 'information',
  error: 'alert-circle',
};

/** Beneath the header, so that the menu stays within reach. */
const TOP_OFFSET = 60;

const readingMs = (text: string) => 2500 + 45 * text.length;

export function raiseToast(tone: Tone, text: string): void {
  Toast.show({ text1: text, props: { tone }, visibilityTime: readingMs(text) });
  AccessibilityInfo.announceForAccessibility(text);
}

function Bubble({ tone, text }: { tone: Tone; text?: string }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={[styles.bubble, { backgroundColor: TONE_COLORS[tone] }]}>
      <Icon name={TONE_ICONS[tone]} color={WHITE} size={20} />
      <AppText size="small" weight="semibold" style={styles.text}>
        {text}
      </AppText>
      <IconButton icon="close" label={t('common.close')} color={WHITE} onPress={() => Toast.hide()} />
    </View>
  );
}

const LOOKS = {
  default: ({ text1, props }: { text1?: string; props?: { tone?: Tone } }) => (
    <Bubble tone={props?.tone ?? 'success'} text={text1} />
  ),
};

function Toaster() {
  const { top } = useSafeAreaInsets();
  return (
    <ToastManager config={LOOKS} useModal={false} showProgressBar={false} topOffset={top + TOP_OFFSET} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: '90%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingStart: GAP.medium,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, color: WHITE, paddingVertical: GAP.medium },
});

export default Toaster;
