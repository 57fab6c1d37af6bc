import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// Android has no layer above a sheet, so there a toast shows through the sheet's scrim.
export const AboveSheets = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
