import { StyleSheet } from 'react-native';

export const createSheet = (entries) => StyleSheet.create(entries);
