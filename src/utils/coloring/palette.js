/** Six families of four. Each key has a name in coloring.colors of the translations. */
export const PALETTE = {
  red: '#F03E3E',
  orange: '#FF8C26',
  yellow: '#FFD21F',
  cream: '#FFF3B0',

  lightGreen: '#A5E05A',
  green: '#38B54A',
  darkGreen: '#1B7A45',
  mint: '#B5F0D3',

  turquoise: '#1FC7C1',
  lightBlue: '#A3DCFF',
  blue: '#2B8FF0',
  darkBlue: '#2A47AD',

  purple: '#8A4FDB',
  lilac: '#CDB4F7',
  hotPink: '#F2479C',
  pink: '#FFB8D2',

  peach: '#FFD5B3',
  lightBrown: '#DDA46C',
  brown: '#A3673A',
  darkBrown: '#68402A',

  white: '#FFFFFF',
  lightGray: '#CFD4DE',
  gray: '#858C9E',
  black: '#16161D',
};
