/** Jest has no `import()` of its own, so screens and libraries that load late are required instead. */
function requireLater({ template }) {
  return {
    visitor: {
      CallExpression(path) {
        if (path.node.callee.type !== "Import") return;
        const [name] = path.node.arguments;
        const loaded = template.expression.ast`require(${name})`;
        // Metro gives a JSON file as the default export.
        const module = name.value?.endsWith(".json") ? template.expression.ast`({ default: ${loaded} })` : loaded;
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => ${module})`);
      },
    },
  };
}

module.exports = { presets: [require.resolve("expo/internal/babel-preset")], plugins: [requireLater] };
