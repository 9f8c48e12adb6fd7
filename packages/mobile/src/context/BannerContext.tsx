// Shows one slide-in banner at a time above all screens.
import {
  useCallback,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { SlideInBanner } from '../components/feedback/SlideInBanner';
import { createRequiredContext } from './createRequiredContext';

type Banner = Omit<ComponentProps<typeof SlideInBanner>, 'onDismiss'>;

const [BannerContext, useShowBanner] =
  createRequiredContext<(banner: Banner) => void>('BannerProvider');

export { useShowBanner };

export function BannerProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [current, setCurrent] = useState<{
    banner: Banner;
    key: number;
  } | null>(null);

  const showBanner = useCallback(
    (banner: Banner) =>
      setCurrent(previous => ({ banner, key: (previous?.key ?? 0) + 1 })),
    [],
  );

  function handlePress(): void {
    setCurrent(null);
    current?.banner.onPress?.();
  }

  return (
    <BannerContext value={showBanner}>
      {children}
      {current && (
        <SlideInBanner
          key={current.key}
          {...current.banner}
          onPress={handlePress}
          onDismiss={() => setCurrent(null)}
        />
      )}
    </BannerContext>
  );
}
