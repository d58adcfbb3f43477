pre-commit:
  parallel: true
  jobs:
    - name: prettier
      run: npx prettier --check --ignore-unknown {staged_files}
    - name: eslint
      glob: "*.{js,mjs,ts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}
    - name: ruff
      root: apps/server/
      glob: "*.py"
      run: poetry run ruff check --force-exclude {staged_files}
