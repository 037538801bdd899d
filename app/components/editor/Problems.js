import Text from '../core/Text'

export default function Problems({ messages, ...props }) {
  const text = messages.filter(Boolean).join('\n')
  if (!text) return null
  return (
    <Text role='alert' variant='small' tone='error' {...props}>
      {text}
    </Text>
  )
}
