import {useState, type ReactElement} from 'react';
import {Button, Modal, StyleSheet, Text, TextInput, View} from 'react-native';
import {z} from 'zod';
import type {DatePickerProps} from '../../src/components';

const label = 'Day (YYYY-MM-DD)';

/** Takes the day typed, in place of the platform's calendar. */
export function DatePicker({day, onPick, onCancel}: DatePickerProps): ReactElement {
  const [typed, setTyped] = useState(day);
  const isDay = z.iso.date().safeParse(typed).success;
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text>{label}</Text>
          <TextInput
            accessibilityLabel={label}
            value={typed}
            onChangeText={setTyped}
            style={styles.input}
          />
          <Button title="OK" color="#4F46E5" disabled={!isDay} onPress={() => onPick(typed)} />
          <Button title="Cancel" color="#5B6B82" onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, justifyContent: 'center', padding: 40, backgroundColor: '#0F172A99'},
  dialog: {gap: 12, padding: 20, borderRadius: 12, backgroundColor: '#FFFFFF'},
  input: {padding: 12, borderWidth: 1, borderColor: '#94A3B8', color: '#0F172A', fontSize: 16},
});
