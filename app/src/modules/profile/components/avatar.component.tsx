import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../shared/components';
import { initials } from '../../../shared/format/words';
import { RADIUS, SIZE, themedStyles } from '../../../shared/theme';
import { selectUser } from '../../account/store/account.slice';
import { usePhoto } from '../hooks/use-photo.hook';

interface Props {
  size: number;
  /** A JPEG in base64, shown in place of the saved photo. */
  preview?: string;
}

export function Avatar({ size, preview }: Props): ReactNode {
  const { fullName } = useSelector(selectUser);
  const saved = usePhoto();
  const photo = preview ?? saved;
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
      {photo ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${photo}` }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          type={size > SIZE.touch ? 'heading' : 'strong'}
          color="brass"
          allowFontScaling={false}
        >
          {initials(fullName)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.navy,
  },
}));
