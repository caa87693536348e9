/** Skips a title or an initial that ends in a full stop, such as `Dr.` or `K.`. */
export function getFirstName(name: string): string {
  return name.split(' ').find(word => !word.endsWith('.')) ?? name;
}
