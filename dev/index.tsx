import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './browser-services';
import { loadFonts } from './fonts';

async function startPreview(): Promise<void> {
  await loadFonts();
  const services = createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
