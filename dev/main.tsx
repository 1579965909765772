import {createRoot} from 'react-dom/client';

import {App} from 'App';

import {createBrowserServices} from './services';
import {DATABASE_NAME} from './database';

const root = createRoot(document.getElementById('root') as HTMLElement);

async function run(): Promise<never> {
  root.render(<App services={await createBrowserServices()} />);
  // The lock is held until this promise settles, so for as long as the tab lives.
  return new Promise(() => {});
}

// Two tabs on one database would write over each other.
navigator.locks.request(DATABASE_NAME, {ifAvailable: true}, lock => {
  if (lock) {
    return run();
  }
  root.render(
    <p>Rallywheel is open in another tab. Close it to go on here.</p>,
  );
  return navigator.locks.request(DATABASE_NAME, run);
});
