import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { flushSettings } from './testStore';

/** Launches the whole app on the stored data of an openTestStore device. */
export async function renderApp({ store, services }) {
  await flushSettings(store);
  render(<App services={services} apiBaseUrl="" />);
  await act(async () => {});
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
