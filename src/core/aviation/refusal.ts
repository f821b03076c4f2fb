// A rule said no. The message is written for the person who asked, and nothing was saved.
export class Refusal extends Error {
  override name = 'Refusal';
}
