import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

// react-native-web's BackHandler only logs an error. Here Escape is Android's back button.

type BackListener = () => boolean;

const listeners: BackListener[] = [];

Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: BackListener) {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, listener) };
  },
});

document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') listeners.some((listener) => listener());
});
