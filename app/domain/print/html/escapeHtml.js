const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

export const escapeHtml = text => text.replace(/[&<>"]/g, character => ENTITIES[character])
