/** The proof grants nothing. The message is logged, so it quotes no part of the proof. */
export class ProofError extends Error {}
