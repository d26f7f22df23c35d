/** The browser entry point: runs the app on a simulated phone. */
import './browser/globals';

import {App} from '../App';
import {simulateBackButton} from './browser/backButton';
import {simulateConnectivity} from './browser/connectivity';
import {simulateFontScale} from './browser/fontScale';
import {renderRoot} from './browser/renderRoot';
import {createRouteInspector} from './browser/routes';
import {deviceControls} from './device/controls';
import {applyLaunchOptions} from './device/launch';
import {getSettings} from './device/settings';
import {createPreviewServices} from './standIns/previewServices';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  simulateFontScale(Number(query.get('fontScale')) || getSettings().fontScale);
  simulateConnectivity();
  simulateBackButton();

  const platformServices = createPreviewServices(location.pathname);
  await applyLaunchOptions(platformServices.keychain);
  await Promise.all([...document.fonts].map(font => font.load()));

  renderRoot(<App platformServices={platformServices} />);
  window.previewRoutes = createRouteInspector(platformServices);
  window.previewDevice = deviceControls;
}

startPreview();
