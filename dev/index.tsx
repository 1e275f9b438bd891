import '@expo/metro-runtime';
import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../app/App';
import type { TabParamList } from '../src/shared/navigation/routes';
import { DevShell } from './controls/DevShell';
import { createDevServices } from './services/createDevServices';

const services = createDevServices();
const navigationRef = createNavigationContainerRef<TabParamList>();

function DevApp(): ReactElement {
  return (
    <DevShell onOpenDetect={(stop) => navigationRef.navigate('DetectTab', stop)}>
      <App ref={navigationRef} services={services} />
    </DevShell>
  );
}

registerRootComponent(DevApp);
