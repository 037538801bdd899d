import Field from '../core/Field'

const LONGEST_NAME = 60

export default function AuthorField(props) {
  return (
    <Field
      label='Author name'
      autoCapitalize='words'
      autoCorrect={false}
      returnKeyType='done'
      maxLength={LONGEST_NAME}
      {...props}
    />
  )
}
