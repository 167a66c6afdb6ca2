import { type ReactNode, useEffect, useState } from 'react';

import { AppRoot } from '../../src/app-root';
import { createLiveServices, type LiveServices } from './create-live-services';
import { PushBanners } from './push-banners';

/** The app on the dev server that `npm run dev` starts. */
export function LiveApp(): ReactNode {
  const [services, setServices] = useState<LiveServices | null>(null);

  useEffect(() => {
    void createLiveServices().then(setServices);
  }, []);

  if (!services) return null;
  return (
    <>
      <AppRoot services={services} />
      <PushBanners notifications={services.notifications} />
    </>
  );
}
