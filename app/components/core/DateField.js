import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'
import { Platform, StyleSheet, View } from 'react-native'

import { useStore } from '../../context/StoreContext'
import { calendarDay, formatDate } from '../../domain/words'
import { layout } from '../../style/layout'
import { colors, size } from '../../style/tokens'
import Button from './Button'
import Text from './Text'

/** A day up to today, as "2025-03-01", through the platform's picker. */
export default function DateField({ label, value, error, onChange }) {
  const { device, now } = useStore().services
  const picker = {
    mode: 'date',
    value: parseISO(value),
    maximumDate: now(),
    onValueChange: (_, date) => onChange(calendarDay(date)),
  }
  const shown = formatDate(picker.value, device.locale)
  return (
    <View>
      <View style={styles.row}>
        <Text variant='label' tone='muted' aria-hidden>
          {label}
        </Text>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            accessibilityLabel={label}
            display='compact'
            themeVariant='light'
            accentColor={colors.accent}
          />
        ) : (
          <Button
            title={shown}
            label={`${label}, ${shown}`}
            icon='calendar-outline'
            onPress={() => DateTimePickerAndroid.open(picker)}
          />
        )}
      </View>
      {error && (
        <Text role='alert' variant='small' tone='error'>
          {error}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.wrap, justifyContent: 'space-between', minHeight: size.target },
})
