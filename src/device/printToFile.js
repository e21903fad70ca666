import { printToFileAsync } from 'expo-print';

/** Gives the uri of a temporary PDF. Sizes are points; Android takes its margins from `@page`. */
export async function printToFile({ html, width, height, margins }) {
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(width),
    height: Math.round(height),
    margins,
    // Otherwise Android's web view sets the book in the phone's text size.
    textZoom: 100,
  });
  return uri;
}
