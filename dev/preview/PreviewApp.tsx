// The preview's entry point: hands the browser stand-ins to the app.

import App from '@voiela/mobile/src/App';
import { browserDevice } from './device/browserDevice';

export default function PreviewApp() {
  return <App device={browserDevice} apiUrl={`${location.origin}/api`} />;
}
