import { StyleSheet } from 'react-native'
import { List } from 'react-native-paper'

import { useStore } from '../../context/StoreContext'
import { colors, space, type } from '../../style/tokens'
import Icon from '../core/Icon'

export default function SettingsLink({ icon, title, description, route }) {
  const { navigator } = useStore()
  return (
    <List.Item
      role='button'
      aria-label={title}
      title={title}
      description={description}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      left={() => <Icon name={icon} style={styles.icon} />}
      right={() => <Icon name='chevron-right' style={styles.icon} />}
      onPress={() => navigator.navigate(route)}
      titleStyle={type.body}
      descriptionStyle={type.small}
      contentStyle={styles.words}
      style={styles.link}
    />
  )
}

const styles = StyleSheet.create({
  link: { paddingRight: 0, paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.rule },
  words: { paddingLeft: space.sm },
  icon: { alignSelf: 'center' },
})
