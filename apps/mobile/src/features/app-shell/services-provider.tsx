import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n/create-i18n';
import type { Services } from '../../services/services';
import { ServicesContext } from '../../services/services-context';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Lies above the router, so that the root error boundary has the services and translations too. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  const [i18n] = useState(() => createI18n(services.getLanguage()));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}
