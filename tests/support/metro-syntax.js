const path = require('node:path');

// A Babel plugin for the two things that Metro understands and Jest does not: require.context() and import().
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      const [target] = call.node.arguments;
      if (call.get('callee').matchesPattern('require.context') && types.isStringLiteral(target)) {
        const folder = types.stringLiteral(path.resolve(path.dirname(filename), target.value));
        call.replaceWith(
          template.expression
            .ast`require('expo-router/build/testing-library/context-stubs').requireContext(${folder})`,
        );
      } else if (call.get('callee').isImport()) {
        call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${target}))`);
      }
    },
  },
});
