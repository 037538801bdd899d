import Text from '../core/Text'

export default function Problems({ id, messages }) {
  const text = messages.filter(Boolean).join('\n')
  if (!text) return null
  return (
    <Text id={id} role='alert' variant='small' tone='error'>
      {text}
    </Text>
  )
}
