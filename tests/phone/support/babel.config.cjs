/** Jest has no `import()` of its own, so screens and libraries that load late are required instead. */
function requireLater({ template }) {
  return {
    visitor: {
      CallExpression(path) {
        if (path.node.callee.type !== "Import") return;
        path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`);
      },
    },
  };
}

module.exports = { presets: [require.resolve("expo/internal/babel-preset")], plugins: [requireLater] };
