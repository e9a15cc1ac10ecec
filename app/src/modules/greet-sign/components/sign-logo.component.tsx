import { useQuery } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { useService } from '../../../shared/hooks';
import { LogoKeeper } from '../services/logo-keeper.service';
import type { PlateProps } from './logo-plate.component';
import { RasterLogo } from './raster-logo.component';
import { VectorLogo } from './vector-logo.component';

/** A drawing can parse and still throw as it renders. The sign then goes on without it. */
class UnlessBroken extends Component<
  { children: ReactNode },
  { broken: boolean }
> {
  override state = { broken: false };

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  override render(): ReactNode {
    return this.state.broken ? null : this.props.children;
  }
}

export function SignLogo({
  url,
  ...plate
}: PlateProps & { url: string }): ReactNode {
  const keeper = useService(LogoKeeper);
  const { data: logo } = useQuery({
    queryKey: ['logo', url],
    queryFn: () => keeper.find(url),
  });
  if (!logo) return null;
  return (
    <UnlessBroken key={url}>
      {logo.format === 'svg' ? (
        <VectorLogo {...plate} xml={logo.xml} />
      ) : (
        <RasterLogo {...plate} file={logo} />
      )}
    </UnlessBroken>
  );
}
