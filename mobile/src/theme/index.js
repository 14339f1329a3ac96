import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { oncePer } from '../session/oncePer.js';
import { motion, palettes, radius, size, space, tints, type } from './tokens.js';

const themeOf = (scheme) => ({
  dark: scheme === 'dark',
  colors: palettes[scheme],
  tints,
  type,
  radius,
  space,
  size,
  motion,
});

const themes = { light: themeOf('light'), dark: themeOf('dark') };
export const themeFor = (chosen, system) => themes[chosen] ?? themes[system] ?? themes.light;
export const ThemeContext = createContext(themes.light);
export const useTheme = () => useContext(ThemeContext);

/** A hook that gives the style sheet for the current theme. */
export function makeStyles(stylesFor) {
  const sheetOf = oncePer((theme) => StyleSheet.create(stylesFor(theme)));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}

const TINT_NAMES = Object.keys(tints);

/** The name of a tint that stays the same for one person or thing. */
export const tintFor = (name) =>
  TINT_NAMES[[...name].reduce((sum, character) => sum + character.codePointAt(0), 0) % TINT_NAMES.length];
