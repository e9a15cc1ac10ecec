import type { Role } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useStack } from '../../../shared/hooks';
import {
  RADIUS,
  SIZE,
  SPACE,
  themedStyles,
  useColors,
} from '../../../shared/theme';
import { selectCompany, selectUser } from '../../account/store/account.slice';
import { usePhotoChange } from '../hooks/use-photo.hook';
import { Avatar } from './avatar.component';
import { PhotoNotice } from './photo-notice.component';
import { PhotoSheet } from './photo-sheet.component';

const ROLE_NAMES: Record<Role, string> = {
  driver: 'Driver',
  manager: 'Manager',
};

// In points at the usual text size. Below it, a surname would break mid-word.
const ROOMY_WIDTH = 360;
const MIN_NAME_WIDTH = 100;

export function IdentityCard(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { navigate } = useStack();
  const { fullName, role } = useSelector(selectUser);
  const company = useSelector(selectCompany);
  const photo = usePhotoChange();
  const [choosing, setChoosing] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOMY_WIDTH;
  const busy = photo.uploading !== undefined;
  return (
    <>
      <Card>
        <Row gap="md" wrap>
          <Touchable
            aria-label="Change photo"
            aria-busy={busy}
            disabled={busy}
            onPress={() => setChoosing(true)}
          >
            <Avatar size={roomy ? 68 : 56} preview={photo.uploading} />
            <View style={styles.badge}>
              {busy ? (
                <ActivityIndicator color={colors.primary} aria-hidden />
              ) : (
                <Icon name="camera" color="primary" size={16} />
              )}
            </View>
          </Touchable>
          <Column
            fill
            style={{ minWidth: MIN_NAME_WIDTH * Math.min(fontScale, 2) }}
          >
            <Text role="heading" type={roomy ? 'heading' : 'strong'}>
              {fullName}
            </Text>
            <Text type="secondary" color="muted">
              {dotted(ROLE_NAMES[role], company.name)}
            </Text>
          </Column>
          <Button
            look="link"
            label="Edit"
            style={styles.edit}
            onPress={() => navigate('EditProfile')}
          />
        </Row>
      </Card>
      <PhotoNotice {...photo} />
      {choosing && (
        <PhotoSheet onChoose={photo.pick} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  edit: {
    minWidth: SIZE.touch,
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
}));
