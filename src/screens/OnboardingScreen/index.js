export { ChildStep } from './components/ChildStep';
export { ConsentStep } from './components/ConsentStep';
export { PinStep } from './components/PinStep';
export { WelcomeStep } from './components/WelcomeStep';
