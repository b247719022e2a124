import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { Asset } from 'expo-asset';
import { Dimensions } from 'react-native';

import { getPhoneState, subscribeToPhoneState } from '../phone-state';

const NOTCH_INSETS = { top: 47, bottom: 34 };

const FONT_FILES_BY_WEIGHT = {
  400: InstrumentSans_400Regular,
  500: InstrumentSans_500Medium,
  600: InstrumentSans_600SemiBold,
  700: InstrumentSans_700Bold,
};

/** A phone build embeds these fonts; see app.config.ts. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_FILES_BY_WEIGHT).map(async ([weight, file]) => {
      const font = new FontFace('Instrument Sans', `url("${Asset.fromModule(file).uri}")`, {
        weight,
      });
      document.fonts.add(await font.load());
    }),
  );
}

/** react-native-web reports a font scale of 1, in a new object after every resize. */
function followFontScale(): void {
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = getPhoneState().fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  subscribeToPhoneState(() => {
    if (Dimensions.get('window').fontScale !== getPhoneState().fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}

/** react-native-safe-area-context reads the insets from the padding of a hidden element. */
function followNotch(): void {
  const style = document.head.appendChild(document.createElement('style'));
  const notchRule = `body > div[style*='safe-area-inset-top'] {
    padding-top: ${NOTCH_INSETS.top}px !important;
    padding-bottom: ${NOTCH_INSETS.bottom}px !important;
  }`;
  const updateRule = (): void => {
    style.textContent = getPhoneState().hasNotch ? notchRule : '';
  };
  updateRule();
  subscribeToPhoneState(updateRule);
}

/** Hides what a browser draws and a phone does not. */
function hideBrowserChrome(): void {
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '* { scrollbar-width: none } input, textarea { outline: none }';
}

export async function installDisplay(): Promise<void> {
  followFontScale();
  followNotch();
  hideBrowserChrome();
  await loadFonts();
}
