import { useTheme } from './useTheme';

const lightMapColors = {
  land: '#EFEEF6',
  water: '#BFDDF5',
  waterLabel: '#2B5F8A',
  park: '#CFEBD5',
  parkLabel: '#2A6540',
  campus: '#E0D8F7',
  campusLabel: '#4B2BA3',
  street: '#FFFFFF',
  mainStreet: '#FFF6DA',
  streetEdge: '#DAD8E8',
  label: '#545E70',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#17132A',
  water: '#0D2440',
  waterLabel: '#8DB8E3',
  park: '#15322C',
  parkLabel: '#84CBA4',
  campus: '#281E4F',
  campusLabel: '#C4B2FF',
  street: '#353050',
  mainStreet: '#4B436E',
  streetEdge: '#120F22',
  label: '#B9B6D0',
};

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
