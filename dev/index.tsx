import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices, withFullDisk } from './browser-services';
import { emulateDeviceBehavior } from './device-behavior';
import { loadFonts } from './fonts';
import { seedSampleData } from './sample-data';

/** URL switches: `?sample`, `?photos=denied`, `?photos=limited` and `?disk=full`. */
async function startPreview(): Promise<void> {
  const switches = new URLSearchParams(location.search);
  emulateDeviceBehavior();
  await loadFonts();
  const browserServices = createBrowserServices(switches.get('photos'));
  if (switches.has('sample')) await seedSampleData(browserServices);
  const services = switches.get('disk') === 'full' ? withFullDisk(browserServices) : browserServices;
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
