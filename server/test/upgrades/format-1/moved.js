/**
 * By table, what migrations have done with the data of this format:
 *
 * - `select`: reads its rows back in their old form, if they have been moved or rewritten
 * - `dropped`: the columns that held nothing of anyone's and are gone, or `true` for the whole table
 */
export const MOVED = {};
