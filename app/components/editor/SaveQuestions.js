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

const KINDS = {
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
