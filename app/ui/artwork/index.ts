import type { ImageSourcePropType } from 'react-native';

export const artwork = {
  antenna: require('./antenna.png') as ImageSourcePropType,
  basket: require('./basket.png') as ImageSourcePropType,
  bell: require('./bell.png') as ImageSourcePropType,
  building: require('./building.png') as ImageSourcePropType,
  chart: require('./chart.png') as ImageSourcePropType,
  compass: require('./compass.png') as ImageSourcePropType,
  envelope: require('./envelope.png') as ImageSourcePropType,
  flatbread: require('./flatbread.png') as ImageSourcePropType,
  gift: require('./gift.png') as ImageSourcePropType,
  heart: require('./heart.png') as ImageSourcePropType,
  lock: require('./lock.png') as ImageSourcePropType,
  magnifier: require('./magnifier.png') as ImageSourcePropType,
  map: require('./map.png') as ImageSourcePropType,
  megaphone: require('./megaphone.png') as ImageSourcePropType,
  microphone: require('./microphone.png') as ImageSourcePropType,
  newspaper: require('./newspaper.png') as ImageSourcePropType,
  package: require('./package.png') as ImageSourcePropType,
  purse: require('./purse.png') as ImageSourcePropType,
  shield: require('./shield.png') as ImageSourcePropType,
  star: require('./star.png') as ImageSourcePropType,
  store: require('./store.png') as ImageSourcePropType,
  teapot: require('./teapot.png') as ImageSourcePropType,
  ticket: require('./ticket.png') as ImageSourcePropType,
  tools: require('./tools.png') as ImageSourcePropType,
};

export type ArtworkName = keyof typeof artwork;
