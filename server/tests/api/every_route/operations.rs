use std::fmt;

use reqwest::Method;
use serde_json::{Value, json};
use vouchmint::openapi::create_document;

pub struct Operation {
    pub method: Method,
    pub path: String,
    pub is_public: bool,
    pub query_parameters: Vec<String>,
    pub body_fields: Vec<String>,
}

impl fmt::Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}

impl Operation {
    pub fn has_path_parameter(&self) -> bool {
        self.path.contains('{')
    }

    /// Returns the path with `value` in place of its parameter, if it has one.
    pub fn build_path(&self, value: &str) -> String {
        let segments = self.path.split('/').map(|segment| {
            if segment.starts_with('{') {
                value
            } else {
                segment
            }
        });
        segments.collect::<Vec<_>>().join("/")
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document = json!(create_document());
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            let body_schema =
                operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
                    .as_str()
                    .and_then(|reference| document.pointer(reference.trim_start_matches('#')))
                    .unwrap_or_default();
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation.get("security").is_some(),
                query_parameters: iterate_items(&operation["parameters"])
                    .filter(|parameter| parameter["in"] == "query")
                    .map(|parameter| get_string(&parameter["name"]))
                    .collect(),
                body_fields: body_schema["properties"]
                    .as_object()
                    .iter()
                    .flat_map(|properties| properties.keys().cloned())
                    .collect(),
            });
        }
    }
    operations
}

fn iterate_items(array: &Value) -> impl Iterator<Item = &Value> {
    array.as_array().into_iter().flatten()
}

fn get_string(value: &Value) -> String {
    value.as_str().unwrap().to_owned()
}
