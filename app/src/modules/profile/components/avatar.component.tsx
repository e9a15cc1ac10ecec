import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../shared/components';
import { initials } from '../../../shared/format/words';
import { RADIUS, SIZE, themedStyles } from '../../../shared/theme';
import { selectUser } from '../../account/store/account.slice';

export function Avatar({ size }: { size: number }): ReactNode {
  const { fullName } = useSelector(selectUser);
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
      <Text
        type={size > SIZE.touch ? 'heading' : 'strong'}
        color="brass"
        allowFontScaling={false}
      >
        {initials(fullName)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.navy,
  },
}));
