import type { Weather, World } from '@/constants/sounds';

/** Each list is a ramp of evenly spaced colours. */
type Palette = {
  /** From overhead to the horizon. */
  sky: string[];
  /** From lit to shaded. */
  cloud: string[];
  /** From far to near. */
  land: string[];
  /** From far to near. */
  water: string[];
  /** What open ground turns where light reaches it: grass, cliff or snow. */
  lit: string;
  /** The brightest thing in the picture: sun, foam, lightning. */
  light: string;
};

export const PALETTES: Record<World, Record<Weather, Palette>> = {
  forest: {
    clear: {
      sky: ['#4DB8BC', '#9FDCCB', '#F6EDBE', '#FFD596'],
      cloud: ['#FFF8E0', '#F7D9B0'],
      land: ['#C9DDB4', '#7FBD9E', '#3A8F7F', '#175D5A', '#072C31'],
      water: ['#FBEBBC', '#9ADBC8', '#3FA9A2'],
      lit: '#D5DE7C',
      light: '#FFFBE6',
    },
    breezy: {
      sky: ['#3C97B8', '#74BFD0', '#B9E0DA', '#E6F0D8'],
      cloud: ['#FFFFFF', '#A9CDD6'],
      land: ['#A9D0CB', '#69AEA4', '#308279', '#155453', '#07292F'],
      water: ['#D9EEE4', '#7FC3C6', '#35909A'],
      lit: '#9CCB80',
      light: '#F8FFF8',
    },
    rain: {
      sky: ['#46626C', '#6F8D92', '#A2B9B5', '#C3D2C7'],
      cloud: ['#9DB3B3', '#3F5964'],
      land: ['#9DB6B0', '#6A918D', '#3D6B69', '#1F4749', '#0A2328'],
      water: ['#C0D2CB', '#7FA3A3', '#446F75'],
      lit: '#6E9C78',
      light: '#E8F3EF',
    },
    storm: {
      sky: ['#0B1524', '#1A2F45', '#365A6B', '#6F9799'],
      cloud: ['#5B7C92', '#0B1524'],
      land: ['#3A606F', '#274A58', '#193A45', '#0D252F', '#040F16'],
      water: ['#8FB4B8', '#3F6877', '#1A3948'],
      lit: '#356660',
      light: '#E6F6FF',
    },
  },
  ocean: {
    clear: {
      sky: ['#3FA3D1', '#8FD0E0', '#FBE8C8', '#FFC590'],
      cloud: ['#FFF7E6', '#F9CDB4'],
      land: ['#D9C2B4', '#8A9FAA', '#4A7185', '#234B63', '#0B2940'],
      water: ['#9ADBD6', '#2FB5BE', '#0C7F9E', '#064468'],
      lit: '#FFB98A',
      light: '#FFFBEA',
    },
    breezy: {
      sky: ['#2A7FC2', '#5FAEDC', '#A9D8EA', '#E2F1EE'],
      cloud: ['#FFFFFF', '#A5C6E0'],
      land: ['#B1CFDD', '#7A9FB5', '#436D88', '#214763', '#0A2740'],
      water: ['#74C2D6', '#1F97B8', '#0A6694', '#05365E'],
      lit: '#E8D3AE',
      light: '#FAFFFF',
    },
    rain: {
      sky: ['#435870', '#6B8398', '#9DB1BD', '#C1CDD0'],
      cloud: ['#9BADBC', '#3C5068'],
      land: ['#9FB1BC', '#708799', '#455F74', '#273F54', '#0F2234'],
      water: ['#8CAAB4', '#4D8092', '#285870', '#102F48'],
      lit: '#97A3A6',
      light: '#E9F2F5',
    },
    storm: {
      sky: ['#090F26', '#172648', '#34507A', '#6C8BA8'],
      cloud: ['#5A739F', '#090F26'],
      land: ['#4A6588', '#30476A', '#1C2F4E', '#101E37', '#050C1C'],
      water: ['#4A7593', '#1F5673', '#0F3554', '#05152C'],
      lit: '#5C7291',
      light: '#E4F2FF',
    },
  },
  mountain: {
    clear: {
      sky: ['#5C6FC4', '#A79BDB', '#EFAFC4', '#FFCBAE'],
      cloud: ['#FFEBDD', '#E3AECB'],
      land: ['#D8B7D6', '#9B8BC8', '#645FA6', '#383A78', '#14173F'],
      water: ['#FBD9CF', '#9CA6E0', '#4A56A4'],
      lit: '#FFCDB8',
      light: '#FFF6EA',
    },
    breezy: {
      sky: ['#3F6CC0', '#7CA0DE', '#BCCDF0', '#EBE6F2'],
      cloud: ['#FFFFFF', '#AFBBE4'],
      land: ['#B9C3E8', '#8391CC', '#5361A4', '#2F3A76', '#11183E'],
      water: ['#DDE6F7', '#86A6DE', '#3C5AA4'],
      lit: '#F1E6EC',
      light: '#FFFFFF',
    },
    rain: {
      sky: ['#484F72', '#727A9B', '#A2A7C0', '#C4C5D4'],
      cloud: ['#A3A8C2', '#434A6C'],
      land: ['#A5AAC4', '#7980A4', '#50587F', '#30375B', '#131831'],
      water: ['#C3C8DA', '#808BB0', '#424D78'],
      lit: '#BFC2D6',
      light: '#EDEFF8',
    },
    storm: {
      sky: ['#0E1030', '#23285A', '#464F8A', '#7C86B8'],
      cloud: ['#6A73AB', '#0F1233'],
      land: ['#6A74A8', '#49528A', '#2F366B', '#1B204B', '#090B24'],
      water: ['#A3AFD8', '#59669F', '#252D60'],
      lit: '#A9B4E0',
      light: '#F0F4FF',
    },
  },
};
