import { StyleSheet } from 'react-native';

export const CONTROL_COLORS = {
  background: '#232733',
  option: '#394050',
  text: '#F2F4F8',
  accent: '#9CC7FF',
};

export const controlStyles = StyleSheet.create({
  text: { color: CONTROL_COLORS.text, fontSize: 13 },
  heading: { color: CONTROL_COLORS.accent, fontSize: 13, fontWeight: '700' },
  section: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: 6,
    backgroundColor: CONTROL_COLORS.option,
  },
  selectedOption: { backgroundColor: CONTROL_COLORS.accent },
  selectedText: { color: CONTROL_COLORS.background },
});
