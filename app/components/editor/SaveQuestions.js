import { clip, isolate } from '../../domain/words'
import BatchGuess from '../compare/BatchGuess'
import Guess from '../compare/Guess'
import PagedList from '../core/PagedList'

const LONGEST_QUOTE = 36
const quoted = text => `“${isolate(clip(text, LONGEST_QUOTE))}”`

function SameRow({ list, left, right, place, ...props }) {
  const isStep = list === 'steps'
  const now = isStep ? `step ${place + 1}` : quoted(right.name)
  const before = `the ${isStep ? `old step ${quoted(left.text)}` : `${quoted(left.name)} from before`}`
  const opening = now.replace(/^step/, 'Step')
  return (
    <Guess
      icon='link-variant'
      question={`Is ${now} ${before}?`}
      yes={`${opening} is ${before}.`}
      no={`${opening} isn’t ${before}.`}
      {...props}
    />
  )
}

const MOST_PLACES = 3

function whereIs({ list, field, row, place }) {
  if (list === 'steps') return `in step\u00a0${place + 1}`
  return field === 'quantity' ? `of ${quoted(row.name)} in the list` : `in the ${field} of ${quoted(row.name)}`
}

function Repeat({ places, ...props }) {
  const more = places.length > MOST_PLACES ? `, and ${places.length - MOST_PLACES} more` : ''
  const say = amountOf =>
    places
      .slice(0, MOST_PLACES)
      .map(place => `${isolate(amountOf(place))} ${whereIs(place)}`)
      .join(', ') + more
  const changes = say(({ from, to }) => (to ? `${from} to ${to}` : `the old ${from}`))
  const [verb, action] = places[0].to ? ['change', 'Change'] : ['remove', 'Remove']
  const them = places.length > 1 ? 'them' : 'it'
  return (
    <Guess
      icon='link-variant'
      question={`Also ${verb} ${changes}?`}
      yes={`This also ${verb}s ${changes}.`}
      no={`This leaves ${say(({ from }) => from)}.`}
      actions={[`${action} ${them}`, `Leave ${them}`]}
      {...props}
    />
  )
}

const KINDS = {
  repeat: ({ places }, props) => <Repeat places={places} {...props} />,
  row: ({ list, left, right, place }, props) => <SameRow {...{ list, left, right, place }} {...props} />,
  batch: ({ parent, factor }, props) => <BatchGuess {...{ parent, factor }} {...props} />,
}

const Question = ({ question, onAnswer }) =>
  KINDS[question.kind](question, { answer: question.answer, onAnswer: isSo => onAnswer(question, isSo) })

/** The `questions` of `settleDraft`. None has to be answered. */
export default function SaveQuestions({ questions, onAnswer }) {
  const renderQuestion = question => <Question key={question.key} {...{ question, onAnswer }} />
  return <PagedList items={questions} noun='question' renderItem={renderQuestion} />
}
