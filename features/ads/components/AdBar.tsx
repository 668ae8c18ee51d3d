import type { AdProvider } from '@midwatch/state';
import { IconButton, Text, TOUCH_TARGET, Touchable, View } from '@midwatch/ui';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { routes } from '../../common';
import { t } from '../strings';
import { AdMenu } from './AdMenu';

/** The bar's height is fixed, and holds text of up to twice the size. */
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 2 };

/** Our own controls. They also keep the banner a thumb's height away from the last card. */
export function AdBar({ provider }: { provider: AdProvider }): ReactNode {
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View
      flexDirection="row"
      alignItems="center"
      gap="xs"
      height={TOUCH_TARGET}
      paddingLeft="lg"
      paddingRight={5}
    >
      <View
        accessible
        role="img"
        aria-label={t('advertisement')}
        marginRight="auto"
        paddingHorizontal={5}
        borderWidth={1}
        borderColor="secondary"
        borderRadius={5}
      >
        <Text variant="label" fontSize={12} {...ONE_LINE}>
          {t('label')}
        </Text>
      </View>
      <Touchable onPress={() => router.navigate(routes.upgrade('ads'))}>
        <Text variant="caption" color="accent" {...ONE_LINE}>
          {t('remove')}
        </Text>
      </Touchable>
      <IconButton
        label={t('options')}
        icon={Ellipsis}
        color="secondary"
        onPress={() => setMenuOpen(true)}
      />
      <AdMenu provider={provider} open={menuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
}
