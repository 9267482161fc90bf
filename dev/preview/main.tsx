import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { resumeOnAppActive } from '../../src/resumeOnAppActive';
import { startServices } from '../../src/services/lifecycle';
import { createPreviewContext } from './createPreviewContext';
import { DevPanel } from './DevPanel';

function mountElement(containerId: string, element: ReactNode): void {
  createRoot(document.getElementById(containerId) as HTMLElement).render(
    element,
  );
}

// react-native-web lacks this method, and a browser has no app settings to open.
Linking.openSettings = async () =>
  alert('On a phone, this opens the system settings.');

const context = await createPreviewContext(
  new URLSearchParams(location.search),
);
// Without the query, a reload continues from the saved state.
history.replaceState(null, '', location.pathname);
startServices(context);
resumeOnAppActive(context);

// Browser flows script the fakes through this handle.
Object.assign(window, { previewContext: context });

mountElement('app', <App context={context} />);
mountElement('panel', <DevPanel context={context} />);
