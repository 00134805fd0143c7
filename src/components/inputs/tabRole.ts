import { Platform } from 'react-native';

/** iOS has no trait for a tab, so VoiceOver would not say that one can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
