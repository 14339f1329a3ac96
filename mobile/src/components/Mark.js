import { Picture } from './Picture.js';

export const Mark = ({ size = 64 }) => (
  <Picture source={require('../../assets/splash.png')} style={{ width: size, height: size }} />
);
