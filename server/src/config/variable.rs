//! One environment variable, with the errors that name it.

/// Omits the variable's value, which can hold a password.
#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{name} is not set; expected {expected}")]
    Missing {
        name: &'static str,
        expected: &'static str,
    },
    #[error("{name} is invalid; expected {expected}")]
    Invalid {
        name: &'static str,
        expected: &'static str,
    },
}

pub struct Variable {
    pub name: &'static str,
    pub expected: &'static str,
    pub value: Option<String>,
}

impl Variable {
    /// A blank value counts as unset.
    pub fn parse_optional<T>(
        &self,
        parser: impl Fn(&str) -> Option<T>,
    ) -> Result<Option<T>, ConfigError> {
        let &Self { name, expected, .. } = self;
        self.value
            .as_deref()
            .map(str::trim)
            .filter(|text| !text.is_empty())
            .map(|text| parser(text).ok_or(ConfigError::Invalid { name, expected }))
            .transpose()
    }

    pub fn parse_required<T>(&self, parser: impl Fn(&str) -> Option<T>) -> Result<T, ConfigError> {
        self.parse_optional(parser)?
            .ok_or_else(|| self.create_missing_error())
    }

    pub fn parse_or<T>(
        &self,
        default: &str,
        parser: impl Fn(&str) -> Option<T>,
    ) -> Result<T, ConfigError> {
        self.parse_optional(&parser)?
            .or_else(|| parser(default))
            .ok_or_else(|| self.create_missing_error())
    }

    fn create_missing_error(&self) -> ConfigError {
        ConfigError::Missing {
            name: self.name,
            expected: self.expected,
        }
    }
}
