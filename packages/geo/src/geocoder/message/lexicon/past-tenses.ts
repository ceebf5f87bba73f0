/** How each language's verbs end in the past, with its commonest irregular ones. A noun that ends so costs only a question. */
export const pastTenses: Record<string, RegExp> = {
  fi: /(?:tiin|n(?:ut|yt|eet)|imme|iv[aä]t|(?:[uyo]|[^ki]s|[htaä]t|sk|^(?:men|tul|sa|ve|jä|kuol|hak|pan))in?)(?:kin|h[aä]n)?$/i,
  sv: /(?:des?|[kps]tes?|[ai]ts|[^l]it|[ai]ck|tog|blev|^kom|ann)$/i,
  lt: /(?:ė|[ėo](?:me?|si)|[^g]iau|(?:[jvg]|in)(?:o|au))$/i,
  en: /(?:..[^e]ed|^(?:went|gone|gave|took|fell|came|broke|left|lost|sold|found|threw|stolen?|shut|told))$/i,
  ru: /[аеёиоуыя]л(?:[аио]|ся|[аио]сь)?$/i,
};
