import { deleteIdea, findSession, ideasInNotes, saveIdeas, tickIdeas } from '../../domain/cooking'

/** A recipe's list of what to try next. Each action resolves to whether it could be saved. */
export class IdeaStore {
  constructor({ documents, stamp, ui }) {
    Object.assign(this, { documents, stamp, ui })
  }

  change(recipeId, change) {
    return this.ui.attempt('The idea couldn’t be saved.', () => this.documents.update(recipeId, change))
  }

  /** An idea with no `id` is a new one. */
  save(recipeId, ...ideas) {
    const stamp = this.stamp()
    const named = ideas.map(idea => ({ ...idea, id: idea.id ?? stamp.newId() }))
    return this.change(recipeId, stored => saveIdeas(stored, named, stamp))
  }

  /** With no `revision`, it is to be tried again. */
  tick(recipeId, { id }, revision) {
    return this.change(recipeId, stored => tickIdeas(stored, [id], revision?.id ?? null, this.stamp()))
  }

  remove(recipeId, idea) {
    return this.ui.attempt('The idea couldn’t be deleted.', async () => {
      await this.documents.update(recipeId, stored => deleteIdea(stored, idea.id, this.stamp()))
      this.ui.offerUndo('Idea deleted.', 'The idea couldn’t be brought back.', () =>
        this.documents.update(recipeId, stored => saveIdeas(stored, [idea], this.stamp())),
      )
    })
  }

  /** What a cook's notes offer as they stand now. */
  inNotes({ recipeId, id }) {
    const document = this.documents.get(recipeId)
    const session = document && findSession(document, id)
    return session ? ideasInNotes(document, session) : []
  }

  /** Offers the ideas in notes that have just been saved, apart from those that they held `before`. */
  async offerFromNotes(session, before) {
    const ideas = this.inNotes(session).filter(({ id }) => !before.some(idea => idea.id === id))
    if (!ideas.length) return
    const isOne = ideas.length === 1
    const taken = await this.ui.ask({
      title: 'To try next?',
      message: `${isOne ? `“${ideas[0].text}”\n` : ''}The recipe can remind you when you next cook or edit it.`,
      picks: isOne ? [] : ideas.map(idea => ({ value: idea, label: idea.text })),
      choices: [{ value: ideas, label: 'Add to the list', variant: 'primary', takesPicks: !isOne }],
      cancelLabel: 'No, thanks',
    })
    if (taken) await this.save(session.recipeId, ...taken)
  }
}
