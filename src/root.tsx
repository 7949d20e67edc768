import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/service-types';
import { ServicesContext } from '@/services/services-context';

import { routeContext } from './route-context';

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
