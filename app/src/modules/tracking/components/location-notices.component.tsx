import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { Notice, showFailure } from '../../../shared/components';
import { useShift } from '../../../shared/hooks';
import { locationProblems } from '../location-problems';
import { locationAccessSlice } from '../store/location-access.slice';
import { LocationExplainer } from './location-explainer.component';

export function LocationNotices(): ReactNode {
  const { permissions } = useShift().devices;
  const access = useSelector(locationAccessSlice.selectSlice);
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      {(access ? locationProblems(access) : []).map(({ text, page }) => (
        <Notice
          key={text}
          icon="location-outline"
          text={text}
          action={page ? 'Open Settings' : 'Allow location'}
          onPress={() =>
            page
              ? permissions.openSettings(page).catch(showFailure)
              : setExplaining(true)
          }
        />
      ))}
      {explaining && <LocationExplainer onClose={() => setExplaining(false)} />}
    </>
  );
}
